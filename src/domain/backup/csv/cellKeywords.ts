import { createKeywordParser, normalizeKeyword, splitKeywords } from './keywords';
import type { Priority, WishState } from '../../model';

export const parseState = createKeywordParser<WishState>({
  want: `want, wanted, wish, wishlist, saving, pending, planned, active, open, to buy, not bought,
    not purchased, not started, in progress, Wunsch, gewünscht, will ich, offen, envie, souhaité,
    à acheter, en cours, voglio, lo voglio, desiderato, da comprare, 欲しい, ほしい, 未購入, 想要,
    想买, 想買, 未购买, 未購買, 원함, 갖고 싶음, 갖고 싶어요, 미구매`,
  owned: `owned, own, bought, purchased, received, got it, done, completed, gekauft, erfüllt,
    habe ich, im Besitz, acheté, acquis, obtenu, obtenue, comprato, acquistato, ottenuto, 購入済み,
    購入済, 入手済み, 已拥有, 已擁有, 已购买, 已購買, 已买, 已買, 보유, 소유, 구매함, 구매 완료`,
  letGo: `let go, dropped, cancelled, canceled, abandoned, losgelassen, verworfen, aufgegeben,
    abandonné, annulé, écarté, écartée, lasciato, lasciato andare, abbandonato, 見送り, 手放した,
    諦めた, 放弃, 放棄, 已放弃, 已放棄, 已放下, 포기, 포기함, 내려놓음`,
});

export const parsePriority = createKeywordParser<Priority>({
  low: 'low, lowest, niedrig, gering, basse, bas, faible, bassa, basso, 低, 低い, 낮음, 하',
  medium: `medium, med, mid, normal, mittel, moyenne, moyen, normale, media, medio, 中, 普通, 보통,
    중간, 중`,
  high: 'high, highest, hoch, haute, haut, élevée, alta, alto, 高, 高い, 높음, 상',
});

export const parseBoolean = createKeywordParser({
  true: 'true, yes, y, 1, x, ✓, ✔, ✅, wahr, ja, vrai, oui, vero, sì, はい, ○, 是, 예, 네',
  false: 'false, no, n, 0, falsch, nein, faux, non, falso, いいえ, 否, 아니요, 아니오',
});

const TOTAL_LABELS = splitKeywords(
  `total, totals, grand total, sum, Summe, Gesamt, Gesamtsumme, Gesamtergebnis, insgesamt, somme,
  total général, totale, totale complessivo, somma, 合計, 総計, 合计, 总计, 總計, 합계, 총계, 총합계`,
);

/** Also accepts a remark in parentheses: `Total (12 items)`. */
export function isTotalLabel(text: string): boolean {
  const [label = ''] = text.split(/[(（]/, 1);
  return TOTAL_LABELS.includes(normalizeKeyword(label));
}

/** Returns true for what people write instead of leaving a cell empty. */
export function isPlaceholder(text: string): boolean {
  return /^(?:[-–—?]+|n\/a|tbd)$/i.test(text);
}
