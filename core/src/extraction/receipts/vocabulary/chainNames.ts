import type { ExpenseCategory } from '../../../records/budgetDeclarations';

/**
 * Chains that travellers meet in many cities, whose name is usually printed as a logo. A name that
 * is also an ordinary word ends in `!`, and counts only when it begins a row of the header.
 */
export const CHAIN_NAMES: Partial<Record<ExpenseCategory, string>> = {
  food: `McDonald's, Burger King, KFC, Subway!, Starbucks, Domino's, Pizza Hut, Taco Bell, Wendy's, Dunkin', Popeyes, Chipotle!,
    Chick-fil-A, Five Guys, Shake Shack, In-N-Out, Panda Express, Panera Bread, Papa John's, Dairy Queen, Arby's, Denny's, IHOP,
    Applebee's, Chili's!, Olive Garden, Red Lobster, TGI Fridays, Hard Rock Cafe, Cheesecake Factory, Jack in the Box, Krispy Kreme,
    Tim Hortons, Costa Coffee, Pret A Manger, Greggs, Nando's, Wagamama, Wetherspoon, Vapiano, Nordsee!, Autogrill, Espresso House,
    Jollibee, Lotteria, MOS Burger, Mister Donut, Yoshinoya, Doutor, Tully's, Saizeriya, Din Tai Fung, Luckin Coffee, Chatime,
    Café Amazon, Highlands Coffee, マクドナルド, スターバックス, 吉野家, すき家, 松屋, サイゼリヤ, スシロー, 麦当劳, 麥當勞, 肯德基, 星巴克, 스타벅스, 맥도날드`,
  groceries: `7-Eleven, FamilyMart, Lawson!, Ministop, Circle K, NewDays, GS25, Emart, OXXO, Alfamart, Indomaret, Walmart, Costco,
    Kroger, Safeway, Publix, Albertsons, Whole Foods, Trader Joe's, Loblaws, Tesco, Sainsbury's, Asda, Morrisons, Waitrose, Aldi, Lidl,
    Spar!, Rewe, Edeka, Kaufland, Billa!, Migros, Coop!, Carrefour, Auchan, E.Leclerc, Intermarché, Monoprix, Franprix, Albert Heijn,
    Delhaize, Colruyt, Mercadona, Eroski, Pingo Doce, Continente!, Conad, Esselunga, Biedronka, Żabka, Konzum, Rema 1000, Woolworths,
    Coles!, Pick n Pay, Shoprite, FairPrice, Wellcome!, ParknShop, Big C!, セブン-イレブン, ファミリーマート, ローソン, 全聯, 이마트`,
  health:
    'Walgreens, CVS, Boots!, Superdrug, Rossmann, Watsons, Chemist Warehouse, マツモトキヨシ, 올리브영',
  shopping: `IKEA, H&M!, Zara!, Uniqlo, Primark, Decathlon, Muji, Daiso, Miniso, Sephora, Target!, Best Buy, Home Depot, Macy's,
    Dollar Tree, Marks & Spencer, El Corte Inglés, Fnac, MediaMarkt, Don Quijote, ダイソー, 無印良品, 다이소`,
  transport:
    'Shell!, Esso!, Chevron, Texaco, Caltex, Aral!, Repsol, Orlen, Petronas, Pertamina, Eneos, Hertz, Sixt!, Europcar',
};
