import { containsLink, parseMapLink } from './parseMapLink';

test.each([
  'https://www.google.com/maps/place/Inn/@35.1,135.1,17z/data=!4m6!3m5!8m2!3d35.01!4d135.77!16s',
  'https://www.google.com/maps/search/?api=1&query=35.01%2C135.77',
  'https://www.google.com/maps/search/35.01,+135.77?entry=tts',
  'google.co.jp/maps/@35.01,135.77,15z',
  'Our inn: https://maps.google.com/?ll=1.5,2.5&q=35.01,135.77.',
  'https://maps.apple.com/?q=12,34%20Main&ll=35.01,135.77',
  'https://maps.apple.com/place?coordinate=35.01,135.77&name=Inn',
  'https://www.openstreetmap.org/?mlat=35.01&mlon=135.77#map=17/35.1/135.1',
  'https://www.openstreetmap.org/#map=17/35.01/135.77',
  'geo:0,0?q=35.01,135.77(Inn)',
  '\ufeffgeo:35.01,135.77?z=17\n',
  'https://waze.com/ul?ll=35.01,135.77&navigate=yes',
  'https://www.bing.com/maps?cp=35.1~135.1&sp=point.35.01_135.77_Inn',
  'https://yandex.com/maps/?ll=135.1%2C35.1&pt=135.77,35.01',
  'https://mapy.com/en/zakladni?x=135.77&y=35.01&z=17',
  'https://share.here.com/l/35.01,135.77,Inn',
  'https://map.kakao.com/link/map/Inn,35.01,135.77',
])('reads the marker of %j', text => {
  expect(parseMapLink(text)).toEqual({ lat: 35.01, lon: 135.77 });
});

test.each([
  'https://maps.app.goo.gl/Ab12',
  'geo:0,0?q=Inn',
  'https://maps.google.com/?q=95.1,200.2%',
])('%j is a link without a position', text => {
  expect([containsLink(text), parseMapLink(text)]).toEqual([true, null]);
});

test.each(['St. Moritz', '12/3 Sukhumvit Rd.', '35.01, 135.77'])('%j is no link', text => {
  expect(containsLink(text)).toBe(false);
});
