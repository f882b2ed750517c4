import type { ExpenseCategory } from '../../../records/budgetDeclarations';
import type { TermTable } from './TermMatcher';

/** Kinds of business, as they appear in a merchant's name. */
export const BUSINESS_TERMS: TermTable<ExpenseCategory> = {
  food: `restaurant, restaurante, ristorante, restoran, restaurace, restauracja, étterem, lokanta, cafe, caffè!, coffee, kaffee, bar,
    pub, bistro, brasserie, trattoria, osteria, pizzeria, taverna, taberna, tasca!, grill, diner!, kitchen, bakery, bäckerei,
    boulangerie, pastelaria, panadería, brewing, brewery, gasthaus, sushi, ramen!, kebab, burger, steakhouse, warung, kopitiam,
    nhà hàng, quán, εστιατόριο, ταβέρνα, ресторан, кафе, 餐厅, 咖啡, 食堂, 居酒屋, 珈琲, レストラン, カフェ, ラーメン, 식당, 카페,
    ร้านอาหาร, مطعم, مقهى, מסעדה, भोजनालय`,
  groceries: `supermarket, supermarkt, supermarché, supermercado, supermercato, hypermarket, hypermarché, market!, markt!, mart,
    minimart, grocer, grocery, convenience, potraviny, pasar, pasaraya, siêu thị, супермаркет, продукты, 超市, 便利, スーパー, 마트,
    편의점, بقالة`,
  lodging: `hotel, hostel, hostal, motel, inn, resort, guesthouse, albergo, pousada, pension!, camping, ryokan, otel, khách sạn,
    ξενοδοχείο, гостиница, отель, 酒店, 宾馆, 旅館, 民宿, ホテル, 호텔, โรงแรม, فندق, מלון, होटल`,
  transport: `taxi, taksi, cab, parking, parkhaus, parcheggio, aparcamiento, railway, rail, bahn, metro!, transit, bus,
    ferry, airlines, airways, car rental, petrol, tankstelle, gasolinera, такси, 出租, 加油站, 停车, 駐車, 鉄道, 地铁, タクシー, 택시,
    주유소, แท็กซี่`,
  activities: `museum, museo, musée, museu, muzeum, gallery, cinema, kino, theatre, theater, teatro, zoo, aquarium, tours!, castle!,
    музей, μουσείο, 博物館, 美術館, 水族館, 影院, 박물관, متحف`,
  shopping: `boutique, fashion, outlet, department store, souvenir, gifts!, books!, bookstore, librairie, stationery, hardware,
    electronics, duty free, 百貨, 書店, 书店, 백화점`,
  health: `pharmacy, chemist, apotheke, apotheek, apotek, apteka, pharmacie, farmacia, farmasi, lékárna, eczane, clinic, klinik,
    hospital!, dental, nhà thuốc, φαρμακείο, аптека, 薬局, 药店, 药房, 医院, 病院, 약국, 병원, ร้านยา, صيدلية, בית מרקחת`,
};

/** What is bought, and other words from the body of a receipt. */
export const PURCHASE_TERMS: TermTable<ExpenseCategory> = {
  food: `table!, tisch!, mesa, tavolo, tafel!, server!, waiter, guests!, covers!, couverts, coperto, gratuity, dine in, take away,
    menu, latte!, espresso, cappuccino, pizza, fries!, sandwich, salad!, soup, noodle, beer, bier, cerveza, pivo, nasi, 人数, 定食`,
  groceries:
    'kg, milk, milch!, lait, leche!, bananas, bananen, eggs, yogurt, joghurt, pfand!, bio, 野菜, 牛乳',
  lodging:
    'room, nights!, accommodation, city tax, übernachtung, zimmer!, nuitée, taxe de séjour, habitación, soggiorno, 宿泊, 房费',
  transport: `fare, diesel, unleaded, fuel, pump, benzin, gasolina, gazole, toll, péage!, journey, fahrkarte, fahrpreis, platform!,
    乗車, 運賃, 车费`,
  activities: 'admission, adult!, entrance, eintritt, ingresso, exhibition, 入場, 入館, 门票',
  shopping: 'shirt, jeans, dress!, shoes!, jacket!, size',
  health: 'ibuprofen, paracetamol, prescription, tablets, tabletten, rx',
};
