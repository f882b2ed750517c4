/** Designators of large passenger airlines. An unlisted one needs the word "flight" before it. */
export const AIRLINE_DESIGNATORS = new Set(
  `2l 3k 3o 3u 4u 4y 4z 5j 6e 7c 8m 9c 9w a3 a5 aa ac ad af ah ai ak am ar as at av ay az b6 ba bf
  bg bi br bt bw bx by ca ci cm cx cy cz d7 d8 dd de dl dy ec ei eju ejy ek en et ew ey ezs ezy f9
  fa fb fd fi fj fm fr fy fz g3 g4 g9 ga gf gk gq h2 ha hm ho hu hv hx hy i2 ib ix j2 j9 ja je jl jq
  jt ju jx kc ke kl km kq ku la lg lh lj lm lo ls lx ly me mf mh mk mm ms mu n0 nh nk nt nx nz oa od
  ok or os ou oz pc pd pg pk pr ps px qf qh qp qr qs qv qz rj rk ro s4 s7 sa sb sg sk sl sn sp sq ss
  su sv sy tb tg tk tn to tp tr ts tu tw tx u2 ua uk ul uo uu ux v7 va vb vf vj vn vs vy vz w4 w6 w9
  wb wf wk wn ws wy x3 xq xy y4 z2 zg zh zl`.split(/\s+/),
);
