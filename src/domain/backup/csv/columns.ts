import { normalizeKeyword, splitKeywords } from './keywords';

export const CSV_COLUMNS = [
  'id',
  'title',
  'category',
  'state',
  'priority',
  'pinned',
  'currency',
  'target',
  'saved',
  'link',
  'notes',
  'reminderAt',
  'createdAt',
] as const;

export const TEXT_COLUMNS: readonly CsvColumn[] = ['title', 'category', 'notes'];
export const AMOUNT_COLUMNS = ['target', 'saved'] as const;
export const DATE_COLUMNS = ['reminderAt', 'createdAt'] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];
export type AmountColumn = (typeof AMOUNT_COLUMNS)[number];

interface HeaderCell {
  index: number;
  text: string;
  /** What follows the column name and may name a currency: `(EUR)` in `Price (EUR)`. */
  unitText: string;
}

export type ColumnMap = Partial<Record<CsvColumn, HeaderCell>>;

/** When a file has several names of one column, the name that is listed first is used. */
const NAMES_BY_COLUMN: Record<CsvColumn, string[]> = {
  id: splitKeywords('id, uuid, wish id'),
  title: splitKeywords(`title, wish, wish name, item name, product name, goal name, item, product,
    gift, gift idea, Titel, Wunsch, Artikel, Produkt, Bezeichnung, titre, souhait, envie, article,
    produit, titolo, desiderio, articolo, prodotto, oggetto, タイトル, 品名, 商品名, 欲しいもの,
    ほしいもの, アイテム, 标题, 標題, 商品名称, 商品名稱, 心愿, 心願, 愿望, 願望, 商品, 物品, 제목, 상품명,
    제품명, 품명, 품목, 상품, name, nom, nome, 名前, 名称, 名稱, 이름, goal`),
  category:
    splitKeywords(`category, Kategorie, catégorie, categoria, カテゴリ, カテゴリー, 分類, 分类,
    类别, 類別, 카테고리, 분류`),
  state: splitKeywords('state, status, état, statut, stato, 状態, ステータス, 状态, 狀態, 상태'),
  priority:
    splitKeywords(`priority, Priorität, priorité, priorità, 優先度, 優先順位, 优先级, 優先級,
    優先順序, 우선순위`),
  pinned: splitKeywords(`pinned, pin, angeheftet, angepinnt, épinglé, fissato, ピン留め, 固定, 置顶,
    置頂, 釘選, 고정`),
  currency:
    splitKeywords(`currency, currency code, Währung, devise, monnaie, valuta, 通貨, 货币, 貨幣,
    币种, 幣別, 통화`),
  target:
    splitKeywords(`target, target amount, target price, goal amount, Zielbetrag, Sparziel, Ziel,
    montant cible, objectif, obiettivo, 目標金額, 目標額, 目标金额, 目標, 目标, 목표 금액, 목표, price,
    estimated price, est. price, cost, estimated cost, Preis, Kosten, prix, coût, prezzo, costo, 価格,
    値段, 价格, 價格, 價錢, 가격, goal, budget, 予算, 预算, 預算, 예산, amount, Betrag, montant, importo,
    金額, 金额, 금액`),
  saved: splitKeywords(`saved, saved amount, amount saved, already saved, saved so far, gespart,
    schon gespart, angespart, épargné, déjà épargné, économisé, risparmiato, già da parte, 貯金額,
    貯金, 貯金済み, 已存, 已存金额, 已存金額, 已攒, 저축액, 모은 금액, 이미 모은 금액, 모은 돈`),
  link: splitKeywords(`link, purchase link, product link, url, product url, lien, collegamento, リンク,
    链接, 連結, 网址, 網址, 링크`),
  notes:
    splitKeywords(`notes, note, Notizen, Notiz, メモ, 備考, 备注, 備註, 메모, 비고, memo, comments,
    comment, remarks, Bemerkung, Kommentar, remarques, commentaire, commenti, description,
    Beschreibung, descrizione`),
  reminderAt: splitKeywords(`reminderAt, reminder, reminder date, Erinnerung, rappel, promemoria,
    リマインダー, 提醒, 提醒时间, 提醒時間, 알림`),
  createdAt:
    splitKeywords(`createdAt, created, created on, created time, created date, date created,
    date added, added, added on, erstellt, erstellt am, créé le, date de création, creato il,
    data di creazione, 作成日, 登録日, 追加日, 创建时间, 创建日期, 建立時間, 建立日期, 생성일, 등록일`),
};

const MAX_HEADER_LENGTH = 60;

/** Matches a remark in brackets, or a currency at the end: `Preis in €`, `price_usd`. */
const UNIT_PATTERN = /[([【].*|(?:\s(?:in|en))?(?:[\s_/][a-z]{3}|(?:\s[a-z]{0,2})?[$€£¥₩円元원])$/i;

/** Amounts under `Price (cents)` or `価格(万円)` would be off by a power of ten. */
const SCALED_UNIT_PATTERN = /[万萬千만천]|000|\b(?:k|cents?|pence|thousands?|tsd)\b/i;

/** Returns the names that the header cell may stand for: with and without its unit. */
function parseHeaderCell(text: string, index: number): HeaderCell & { names: string[] } {
  const header = text.length > MAX_HEADER_LENGTH ? '' : text.normalize('NFKC');
  const [unitText = ''] = UNIT_PATTERN.exec(header) ?? [];
  const names = SCALED_UNIT_PATTERN.test(unitText)
    ? [header]
    : [header, header.replace(UNIT_PATTERN, '')];
  return { index, text, unitText, names: names.map(normalizeKeyword) };
}

/** Finds the known columns in a header row. Only the name of an amount column can have a unit. */
export function mapColumns(cells: readonly string[]): ColumnMap {
  let unusedCells = cells.map(parseHeaderCell);
  const columns: ColumnMap = {};
  for (const column of CSV_COLUMNS) {
    const allowsUnit = column === 'target' || column === 'saved';
    const [match] = NAMES_BY_COLUMN[column].flatMap((name) =>
      unusedCells.filter(({ names }) => (allowsUnit ? names.includes(name) : names[0] === name)),
    );
    if (!match) continue;
    columns[column] = match;
    unusedCells = unusedCells.filter((cell) => cell !== match);
  }
  return columns;
}
