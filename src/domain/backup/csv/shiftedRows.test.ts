import { parseValidFile } from '@test/import/importHelpers';

describe('an unquoted comma', () => {
  it.each([
    'title,target\nTent,499,90',
    'title,target,saved\nTent,499,90,',
    'title,target,saved\nTent,1,000',
    'title,target,saved\nTent,$1,299.00',
    'title,target,saved\nTent,499,90 €',
    'title,target,notes,link\nTent,499,90',
    'title,target,notes\nTent,10,red, large',
  ])('is a row error in %j', (text) => {
    expect(parseValidFile(text)).toMatchObject({
      wishes: [],
      rowErrors: [{ rowNumber: 2, errorCode: 'shiftedCells' }],
    });
  });

  it('in one amount makes the similar rows of the file errors too', () => {
    expect(parseValidFile('title,target,saved\nTent,499,90,0\nStove,46,10\nPan,5,')).toMatchObject({
      wishes: [{ title: 'Pan' }],
      rowErrors: [{ rowNumber: 2 }, { rowNumber: 3 }],
    });
  });

  it('in a note does not affect the other rows', () => {
    expect(
      parseValidFile('title,target,saved,notes\nTent,499,90,red, large\nStove,46,10,'),
    ).toMatchObject({
      wishes: [{ title: 'Stove' }],
      rowErrors: [{ rowNumber: 2 }],
    });
  });

  it('is named in a notice when the second number could be a note', () => {
    expect(parseValidFile('title,target,notes\nShoes,80,42').notices).toContainEqual({
      noticeCode: 'ambiguousAmount',
      text: '80,42',
      amountMinor: 8000,
      currency: 'USD',
    });
  });

  it.each(['saved\nTent,USD,499,90', 'Quantity\nTent,USD,499,2', 'SKU\nTent,USD,499,007'])(
    'is not assumed for a number in the column %j',
    (text) => {
      expect(parseValidFile(`title,currency,target,${text}`).wishes).toMatchObject([
        { targetMinor: 49_900 },
      ]);
    },
  );
});
