import type { WeatherCondition } from '@stopfolio/core/weather/forecast';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { IconGlyph } from '../../components/Icon';

const DAY_ICONS: Record<WeatherCondition, IconGlyph> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  freezingRain: CloudHail,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
  unknown: Thermometer,
};
const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partlyCloudy: CloudMoon };

export function getConditionIcon(condition: WeatherCondition, isDay = true): IconGlyph {
  return (isDay ? DAY_ICONS : NIGHT_ICONS)[condition];
}
