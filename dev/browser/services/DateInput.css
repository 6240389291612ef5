.date-input {
  box-sizing: border-box;
  width: 100%;
  height: 60px;
  padding: 0 16px;
  border: 2px solid;
  border-radius: 16px;
  background: light-dark(#fff, rgb(255 255 255 / 7%));
  font-size: 19px;
  font-weight: 600;
}
