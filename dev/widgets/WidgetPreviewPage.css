.widget-preview {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;
  background: #e3e1e6;
  color: #1d1a20;
  font:
    13px Inter,
    sans-serif;
}

.widget-preview label {
  display: flex;
  align-items: center;
  gap: 8px;
}

.widget-preview section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
}

.widget-preview h3 {
  width: 100%;
  margin: 0;
  font-size: inherit;
}

.widget-preview .widget {
  position: relative;
  flex: none;
  overflow: hidden;
}

.widget-preview .widget * {
  box-sizing: border-box;
  text-decoration: none;
}

.widget-preview .widget :is(img, svg) {
  display: block;
  object-fit: cover;
}

.widget-preview [data-platform='iOS'] .widget {
  border-radius: 22px;
  pointer-events: none;
}

.widget-preview [data-platform='iOS'] a {
  position: absolute;
  inset: 0;
  pointer-events: auto;
}

.widget-preview [data-mode='tinted'] .widget {
  background: #3a3a3c;
  filter: grayscale(1);
}

.widget-preview .linear-layout {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
}

.widget-preview .linear-layout > * {
  flex-shrink: 0;
}

.widget-preview .frame-layout {
  position: relative;
}

.widget-preview .frame-layout > * {
  position: absolute;
}

.widget-preview .image-view img {
  width: 100%;
  height: 100%;
}

/* The line height is Roboto's with font padding. */
.widget-preview .text-view span {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
  line-height: 1.33;
  letter-spacing: -0.025em;
  text-rendering: geometricPrecision;
}
