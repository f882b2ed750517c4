/** Designators of large passenger airlines. An unlisted one needs the word "flight" before it. */
export const AIRLINE_DESIGNATORS = new Set(
  `0b 2i 5f 5o 8q b2 e4 e9 fv hq lw nb qg qk ww xc xk xz yw zb zn 2l 3k 3o 3u 4u 4y 4z 5j 6e 7c 8m 9c 9w a3 a5 aa ac ad af ah ai ak am ar as at av ay az b6 ba bf
  bg bi br bt bw bx by ca ci cm cx cy cz d7 d8 dd de dl dy ec ei eju ejy ek en et ew ey ezs ezy f9
  fa fb fd fi fj fm fr fy fz g3 g4 g9 ga gf gk gq h2 ha hm ho hu hv hx hy i2 ib ix j2 j9 ja je jl jq
  jt ju jx kc ke kl km kq ku la lg lh lj lm lo ls lx ly me mf mh mk mm ms mu n0 nh nk nt nx nz oa od
  ok or os ou oz pc pd pg pk pr ps px qf qh qp qr qs qv qz rj rk ro s4 s7 sa sb sg sk sl sn sp sq ss
  su sv sy tb tg tk tn to tp tr ts tu tw tx u2 ua uk ul uo uu ux v7 va vb vf vj vn vs vy vz w4 w6 w9
  wb wf wk wn ws wy x3 xq xy y4 z2 zg zh zl`.split(/\s+/),
);

/** Airline names, folded and without spaces or a final "Airlines", to their designators. */
export const AIRLINE_NAMES = new Map(
  `aegean:a3 aerlingus:ei aeroflot:su aerolineasargentinas:ar aeromexico:am airarabia:g9 airasia:ak
  airastana:kc airbaltic:bt aircanada:ac airchina:ca aireuropa:ux airfrance:af airindia:ai
  airnewzealand:nz airserbia:ju airtransat:ts alaska:as allegiant:g4 allnippon:nh american:aa ana:nh
  asiana:oz austrian:os avianca:av azul:ad bangkok:pg british:ba brussels:sn cathaypacific:cx
  cebupacific:5j china:ci chinaeastern:mu chinasouthern:cz condor:de copa:cm croatia:ou delta:dl
  easyjet:u2 egyptair:ms elal:ly emirates:ek ethiopian:et etihad:ey eurowings:ew evaair:br fiji:fj
  finnair:ay flydubai:fz frontier:f9 garudaindonesia:ga gol:g3 gulfair:gf hainan:hu hawaiian:ha
  iberia:ib icelandair:fi indigo:6e ita:az jal:jl japan:jl jejuair:7c jetblue:b6 jetstar:jq kenya:kq
  klm:kl klmroyaldutch:kl koreanair:ke latam:la lotpolish:lo lufthansa:lh luxair:lg malaysia:mh
  norwegian:dy omanair:wy pegasus:pc philippine:pr porter:pd qantas:qf qatar:qr royalairmaroc:at
  royaljordanian:rj ryanair:fr sas:sk saudia:sv scandinavian:sk scoot:tr singapore:sq southafrican:sa
  southwest:wn spicejet:sg spirit:nk srilankan:ul suncountry:sy sunexpress:xq swiss:lx
  swissinternational:lx tapairportugal:tp tapportugal:tp thai:tg transavia:hv turkish:tk united:ua
  vietjet:vj vietnam:vn virginatlantic:vs virginaustralia:va volaris:y4 volotea:v7 vueling:vy
  westjet:ws wizzair:w6`
    .split(/\s+/)
    .map(entry => entry.split(':') as [string, string]),
);

/** Names that are places, and airlines only before "Airlines" or "Airways". */
export const PLACE_LIKE_AIRLINE_NAMES = new Set(
  'bangkok british brussels china croatia fiji hainan ita japan kenya malaysia qatar singapore thai vietnam'.split(
    ' ',
  ),
);

/** Names that also begin other names, as in "United Kingdom" and "American Express". */
export const WORD_LIKE_AIRLINE_NAMES = new Set(
  'aegean alaska american ana austrian azul copa delta frontier hawaiian indigo norwegian porter spirit swiss turkish united'.split(
    ' ',
  ),
);
