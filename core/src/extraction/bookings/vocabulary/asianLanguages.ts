import type { Language } from './Language';

/** These scripts are split at the listed words. A word of one character counts only at the end of a run. */
export const ASIAN_LANGUAGES: Language[] = [
  {
    codes: ['ja'],
    weekdays: '',
    words: `booking: 予約 ご予約 受付 お預かり; confirmation: 確認; confirmed: 確定 完了 承りました; number: 番号; codeLabel: コード; order: 注文; ticket: チケット 乗車券 航空券 きっぷ; itinerary: 旅程
      account: 会員; secret: 暗証 パスワード; issued: 予約日 受付日 予約受付日 購入日 発行日 申込日; validity: 有効 期限
      checkIn: チェックイン 宿泊日 ご宿泊日; checkOut: チェックアウト; depart: 出発 ご出発 発; arrive: 到着 ご到着 着; origin: 出発地 乗車駅 乗車地; destination: 到着地 目的地 降車駅 降車地; outbound: 往路; return: 復路
      pickUp: 貸出 貸渡 受取; dropOff: 返却 ご返却; begin: 開演 開始; finish: 終了; opening: 開場 営業時間; boarding: 搭乗時刻 搭乗開始; closing: 締切 最終; duration: 所要時間
      dateLabel: 日時 日付 日程 乗車日 ご乗車日 搭乗日 ご搭乗日 利用日 ご利用日 日; timeLabel: 時刻 時間 時; address: 住所 所在地 店舗; phone: 電話 電話番号; name: 氏名 お名前 名前; person: 宿泊者 代表者 搭乗者 ご搭乗者 予約者
      lodging: ホテル 旅館; property: 宿泊施設 宿泊施設名 施設名 宿名 ホテル名; room: 部屋 客室 室; night: 泊数 泊; stay: 宿泊 ご宿泊; breakfast: 朝食
      flight: 便名 フライト 便; airline: 航空; airport: 空港; terminal: ターミナル; gate: 搭乗口 ゲート; train: 列車 列車名 新幹線 特急 のぞみ ひかり こだま はやぶさ かがやき; carriage: 号車; platform: 番線; station: 駅
      bus: バス; ferry: フェリー 乗船; rental: レンタカー; car: 車種 車両; restaurant: レストラン 店名 店舗名; table: 来店 ご来店 テーブル; meal: コース ディナー ランチ; event: 公演 公演名 イベント 入場; venue: 会場
      party: 人数 大人 名様 名; seat: 座席 席; travelClass: 普通車 グリーン車 指定席 クラス; journey: 区間; heading: 内容 詳細 情報 プラン タイプ
      total: 合計 総額; price: 料金 金額 運賃 支払 お支払い 発売額; surcharge: 消費税 小計 手数料 割引; including: 税込; cancellation: キャンセル 取消; cancelled: キャンセルされました キャンセルしました キャンセル完了 キャンセルを承りました キャンセルが完了 欠航; free: 無料
      changed: 変更; revised: 変更後; superseded: 変更前; conditional: 場合; seller: 楽天トラベル じゃらん 一休 食べログ ホットペッパー
      arrow: から; until: まで; honorific: 様; thanks: ありがとう; prose: ください ございます いただき ます です この度 を が は`,
  },
  {
    codes: ['ko'],
    weekdays: '',
    words: `booking: 예약 예매; confirmation: 확인; confirmed: 확정 완료; number: 번호; order: 주문; ticket: 승차권 항공권 티켓; itinerary: 여정; account: 회원; issued: 결제일 발행일 발권일 구매일
      checkIn: 체크인 입실; checkOut: 체크아웃 퇴실; depart: 출발; arrive: 도착; origin: 출발지 출발역; destination: 도착지 도착역; outbound: 가는편; return: 오는편; pickUp: 대여 인수; dropOff: 반납; boarding: 탑승
      dateLabel: 날짜 일시 일자 승차일 탑승일 일; timeLabel: 시간 시각; address: 주소 위치; phone: 전화 전화번호 연락처; name: 성명 이름; person: 예약자 예약자명 투숙객 탑승객 승객 승객명
      lodging: 호텔 리조트 게스트하우스 펜션; property: 숙소 숙소명 호텔명; room: 객실; night: 박; stay: 숙박; flight: 항공편 편명; airline: 항공; airport: 공항; terminal: 터미널; gate: 탑승구
      train: 열차 기차 ktx srt; carriage: 호차; station: 역; bus: 버스; rental: 렌터카; restaurant: 레스토랑 식당 매장 매장명; table: 방문 테이블; event: 공연 공연명 관람; venue: 장소; party: 인원 성인 명; seat: 좌석; travelClass: 일반실 특실 일반석; journey: 구간; heading: 안내 정보 내역
      total: 합계 총액 총; price: 금액 요금 운임 결제; surcharge: 세금 수수료 할인; cancellation: 취소; cancelled: 취소되었습니다 취소완료 결항; free: 무료; changed: 변경; seller: 야놀자 여기어때 캐치테이블
      until: 까지; honorific: 님; thanks: 감사합니다; prose: 되었습니다 합니다 입니다 고객`,
  },
  {
    codes: ['zh'],
    weekdays: '',
    words: `booking: 预订 預訂 预约 預約 訂位 订座 訂房; confirmation: 确认 確認; confirmed: 成功 已确认 已確認; number: 编号 編號 号码 號碼 代號 号 號; order: 订单 訂單; ticket: 车票 車票 机票 機票 门票 門票; itinerary: 行程; account: 会员 會員; issued: 下单 出票
      checkIn: 入住; checkOut: 退房 离店 離店; depart: 出发 出發 起飞 起飛 发车 开 開; arrive: 到达 到達 抵达 抵達 降落; origin: 出发地 出发站 始发站 起程站; destination: 目的地 到达站 到達站; outbound: 去程; return: 返程 回程; pickUp: 取车 取車; dropOff: 还车 還車; boarding: 登机 登機
      dateLabel: 日期; timeLabel: 时间 時間; address: 地址 地点 地點; phone: 电话 電話; name: 姓名 名称 名稱; person: 乘客 旅客 乘机人 乘车人 入住人 住客
      lodging: 酒店 饭店 飯店 宾馆 民宿 客栈; room: 房型 房间 房間 客房; night: 晚; flight: 航班 班機; airline: 航空 经济舱 經濟艙 登机牌; airport: 机场 機場; terminal: 航站楼 航廈; gate: 登机口 登機門
      train: 车次 車次 列车 列車 次列车 高铁 高鐵 火车; carriage: 车厢 車廂 车 車; platform: 检票口 站台 月台; station: 站; rental: 租车 租車; restaurant: 餐厅 餐廳; table: 用餐 就餐; event: 演出; party: 人数 人數 成人 位; seat: 座位; travelClass: 二等座 一等座 舱位; heading: 信息 資訊 详情
      total: 总价 總價 总额 總額 合计 合計 总计 總計 总金额 總金額; price: 金额 金額 票价 票價 房费 实付; surcharge: 税费 手续费; cancellation: 取消; cancelled: 已取消 取消成功; free: 免费 免費; changed: 变更 變更 调整; conditional: 如果 不可; seller: 携程 飞猪 去哪儿 美团
      arrow: 至; honorific: 先生 女士; greeting: 尊敬的 亲爱的; thanks: 感谢 感謝; possessive: 您的; prose: 您已 您好 请于 请在`,
  },
];
