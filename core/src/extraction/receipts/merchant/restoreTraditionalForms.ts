/** Pairs of a simplified character that is common in shop names and its traditional form. */
const TRADITIONAL_FORMS = new Map(
  [
    '车車 湾灣 国國 华華 东東 门門 广廣 场場 馆館 饭飯 厅廳 楼樓 书書 药藥 电電 业業 产產 实實 际際 联聯',
    '统統 发發 乐樂 龙龍 凤鳳 丰豐 兴興 顺順 宝寶 贸貿 货貨 园園 鱼魚 鸡雞 汤湯 饮飲 烧燒 锅鍋 鲜鮮 麦麥',
    '当當 劳勞 记記 号號 红紅 绿綠 银銀 铁鐵 长長 风風 飞飛 马馬 机機 会會 万萬 亚亞 爱愛 来來 尔爾 莱萊',
  ].flatMap(line => line.split(' ').map(pair => [pair.charAt(0), pair.charAt(1)] as const)),
);

/** Engines that were trained on simplified Chinese read it into traditional print. */
export function restoreTraditionalForms(name: string): string {
  return [...name].map(character => TRADITIONAL_FORMS.get(character) ?? character).join('');
}
