import type { TermTable } from './TermMatcher';

export type HeaderConcept = 'legalForm' | 'trade' | 'address' | 'boilerplate';

/** Matched exactly: too many names differ from one of these words by a letter. */
export const NAME_AND_ADDRESS_TERMS: TermTable<HeaderConcept> = {
  legalForm: `ltd, llc, inc, plc, corp, corporation, pty, pte, pvt, sdn, bhd, berhad, s/b, plt, llp, eurl, sprl, bvba, gmbh, ag, spol,
    kg, ohg, sarl, sas, srl, spa, snc, sl, sa, lda, ltda, bv, nv, ab, aps, oy, oü, uab, sia, sro, doo, kft, sp z oo, şti,
    αε, επε!, ικε, σια, ооо, тов, еоод, tnhh, 有限公司, 株式会社, 주식회사, บริษัท, شركة, בע"מ`,
  trade:
    'co, store, stores, shop, house!, deli, tavern, gasthof, cantina, kedai, toko, tienda, loja, магазин, 商店, 商行, ร้าน',
  address: `street, st, road, rd, avenue, ave, av, blvd, lane, drive!, hwy, highway, floor!, level!, lot, unit, suite!, mall, shopping centre, shopping center, centre commercial, centro comercial, strasse,
    str, platz, gasse, allee!, rue, quai, calle!, avda, avenida, rua, via, viale!, piazza!, corso!, straat, strabe, gatan, vägen,
    ul, ulica!, náměstí, utca, cad, mah, jalan, jln, jl, taman!, bandar, lorong, lebuh, persiaran, seksyen, đường, ул, 地址, 住所, 丁目, 주소, ถนน, شارع`,
};

/** Matched with a misread letter allowed. */
export const BOILERPLATE_TERMS: TermTable<HeaderConcept> = {
  legalForm: 'sdn bhd, limited',
  trade: 'enterprise, trading, restaurant, restoran, cash carry, cash and carry',
  boilerplate: `please, original, official, receipt, invoice, bill, order, table, check, chk, guest, guests, server!, cashier, customer, copy, reprint,
    duplicate, tel, fax, phone!, email!, www, http, https!, com, reg, gst, vat, abn, tax, date, time, thank, thanks,
    welcome, dine in, take away, takeout, eat in, for here, to go, cash, total, qty, terminal, open, hours!, survey, feedback, number,
    description, price!, quantity, served by, co no, company no, rechnung, quittung, beleg, kassenbon, bon, tisch!, willkommen, danke, telefon, uid, kasse!, ticket,
    facture, bonjour, bienvenue, merci!, siret, ouvert, caisse, votre!, factura, fatura, recibo, nif, cif, mesa, bienvenido, gracias, scontrino,
    documento, vendita, iva, welkom, tafel!, kvitto, välkommen, org nr, paragon, nip, účtenka, doklad, račun!, oib, nyugta, fiş,
    απόδειξη, αφμ, τηλ, чек, struk!, resit!, hóa đơn, 領収, レシート, 明細, ありがと, 毎度, 電話, 番号, 時刻, 時間, 取引, 金額, 支払, 利用, 发票, 收据, 存根, 小票, 结单, 账单, 欢迎, 收银, 民国, 证明,
    영수증, 사업자, 대표, 전화, 주문, 전표, ใบเสร็จ, ใบกำกับ, อย่างย่อ, รายการ, فاتورة, חשבונית, קבלה`,
};

export const REFUND_TERMS: TermTable<'refund'> = {
  refund: `refund!, refunded!, return!, credit note, total refund, refund total, refund receipt, return receipt, refund due,
    gutschrift, erstattung, rückgabe!, remboursement, avoir!, reembolso, devolución!, devolução!, nota de crédito, rimborso, reso,
    terugbetaling, återköp, zwrot!, vratka, iade, επιστροφή, возврат, hoàn tiền, 返金, 返品, 退款, 환불, คืนเงิน, استرجاع, זיכוי`,
};

/** Words that can precede the merchant's name on its row. */
export const GREETING_PATTERN =
  /^(welcome ?to|(own(ed)?|operated|managed) ?by|dimiliki ?oleh|(thanks?( ?you)?|tq) ?for ?(shopping|dining|visiting|choosing)( ?(at|with))?|(herzlich )?willkommen (bei|im)|bienvenue (chez|au|[aà])|bienvenidos? a|benvenuti (da|al?)|welkom bij|v[aä]lkommen till|商户名称?|店名|欢迎光临|歡迎光臨|상호명?|매장명)[ :]*/i;
