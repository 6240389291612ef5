import { listTitles, parseValidFile, readImportFixture } from '@test/import/importHelpers';

describe('CSV layout', () => {
  const { wishes: expectedWishes } = parseValidFile('title,target,notes\nTent,10,"a, b"\nPan,5,\n');

  it.each([
    ['semicolons', 'title;target;notes\nTent;10;a, b\nPan;5;'],
    ['tabs', 'title\ttarget\tnotes\nTent\t10\ta, b\nPan\t5\t'],
    ['a declared delimiter', 'sep=|\ntitle|target|notes\nTent|10|a, b\nPan|5|'],
    ['title rows', 'My list, 2027\n\ntitle;target;notes\nTent;10;a, b\nPan;5;'],
    ['group names above the header', 'Item,Amount,\ntitle,target,notes\nTent,10,"a, b"\nPan,5,'],
    ['blank rows', 'title,target,notes\n\nTent,10,"a, b"\n  \n,,\nPan,5,\n,,'],
    ['a horizontal rule', 'title,target,notes\n---,---,---\nTent,10,"a, b"\nPan,5,'],
    ['a repeated header', 'title,target,notes\nTent,10,"a, b"\ntitle,target,notes\nPan,5,'],
    ['another column order', 'notes,target,title\n"a, b",10,Tent\n,5,Pan'],
    ['other letter case', 'TITLE,Target,NOTES\nTent,10,"a, b"\nPan,5,'],
    ['padding around quoted cells', 'title , target, notes\n Tent , "10" , "a, b" \nPan, 5, '],
    ['trailing delimiters', 'title,target,notes\nTent,10,"a, b",\nPan,5,,,'],
    ['short rows', 'title,target,notes\nTent,10,"a, b"\nPan,5'],
  ])('reads %s like the clean file', (_description, text) => {
    expect(parseValidFile(text)).toMatchObject({ wishes: expectedWishes, rowErrors: [] });
  });

  it('reads an export whose rows Excel saved as one quoted cell each', () => {
    const text = readImportFixture('valid.csv').toString();
    const wrappedText = text.replace(/^.*".*$/gm, (line) => `"${line.replaceAll('"', '""')}"`);

    expect(parseValidFile(wrappedText)).toEqual(parseValidFile(text));
  });

  it('names the unknown columns that hold values', () => {
    const { notices } = parseValidFile('title,target,Shop,Size,\nTent,$10,Outlet,,spare');

    expect(notices).toEqual([{ noticeCode: 'columnsIgnored', columnNames: ['Shop', '#5'] }]);
  });

  it('ignores and names a column of numeric priorities', () => {
    expect(parseValidFile('title,Priority,target\nTent,1,$10')).toMatchObject({
      wishes: [{ priority: 'medium' }],
      notices: [{ noticeCode: 'columnsIgnored', columnNames: ['Priority'] }],
    });
  });
});

describe('CSV headers', () => {
  it.each([
    'Item,Price',
    'Artikel,Preis',
    'Article,Prix',
    'Nome,Prezzo',
    '品名,価格',
    '名称,价格',
    '名稱,價格',
    '이름,가격',
    'Name,Goal',
    'Goal,Target',
    'item_name,Target Amount:',
    'ＴＩＴＬＥ,Cout',
  ])('recognizes %s', (header) => {
    expect(parseValidFile(`${header}\nTent,10`).wishes).toMatchObject([
      { title: 'Tent', targetMinor: 1000 },
    ]);
  });

  it('takes the title from Item when a gift list also has Name', () => {
    expect(listTitles(parseValidFile('Name,Item,Price\nAda,Scarf,10'))).toEqual(['Scarf']);
  });

  it.each(['Price (cents)', '価格（万円）'])('does not read scaled amounts under %s', (header) => {
    expect(parseValidFile(`title,currency,${header}\nCar,JPY,150`)).toMatchObject({
      wishes: [{ targetMinor: null }],
      notices: [{ noticeCode: 'columnsIgnored', columnNames: [header] }],
    });
  });
});

describe('a total row', () => {
  it.each(['Total,,$10', ',Summe:,$10', ',合計,', ',Total (1 item),$10'])(
    'is skipped and named: %s',
    (line) => {
      expect(parseValidFile(`id,title,target\na,Tent,$10\n\n${line}\n`)).toMatchObject({
        wishes: [{ title: 'Tent' }],
        rowErrors: [],
        notices: [{ noticeCode: 'totalRowSkipped', rowNumber: 4 }],
      });
    },
  );

  it.each([
    ['has an id', 'id,title,target\na,Total,10', ['Total']],
    ['is followed by a wish', 'title,target\nTotal,10\nTent,5', ['Total', 'Tent']],
    ['has a longer title', 'title,target\nTotal Recall,10', ['Total Recall']],
  ])('is a wish when it %s', (_description, text, expectedTitles) => {
    expect(listTitles(parseValidFile(text))).toEqual(expectedTitles);
  });
});

describe('quotation marks', () => {
  it('skips only the row with an unclosed quote', () => {
    expect(parseValidFile('title,target\n"Tent,10\nStove,20\n"Pan, large",5')).toMatchObject({
      wishes: [{ title: 'Stove' }, { title: 'Pan, large' }],
      rowErrors: [{ rowNumber: 2, errorCode: 'unclosedQuote' }],
    });
  });

  it.each(['"Dune" poster', 'TV 55"'])('reads the unquoted cell %s literally', (title) => {
    expect(listTitles(parseValidFile(`title,target\n${title},10\nPan,5`))).toEqual([title, 'Pan']);
  });
});

describe('row numbers', () => {
  it.each([
    ['count title rows and blank rows', 'My list\n\ntitle,target\n\n,5', 5],
    ['count a row with a multi-line cell once', 'title,notes\nTent,"a\nb"\n,c', 3],
    ['do not count a sep= line, which Excel hides', 'sep=;\ntitle;target\n;5', 2],
  ])('%s', (_description, text, rowNumber) => {
    expect(parseValidFile(text).rowErrors).toEqual([
      { collection: null, rowNumber, errorCode: 'missingTitle' },
    ]);
  });
});
