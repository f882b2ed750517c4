import type { CardType, TransportMode } from '@stopfolio/core/records/cardDeclaration';
import type { CardData } from '@stopfolio/core/cards/cardTimes';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserRound from 'lucide-react-native/icons/user-round';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconGlyph } from '../../components/Icon';
import type { Tone } from '../../theme/palettes';

export const CARD_TYPE_ICONS: Record<CardType, IconGlyph> = {
  hotel: BedDouble,
  flight: Plane,
  restaurant: Utensils,
  transport: TrainFront,
  contact: UserRound,
  other: Ticket,
};

export const TRANSPORT_MODE_ICONS: Record<TransportMode, IconGlyph> = {
  train: TrainFront,
  bus: Bus,
  ferry: Ship,
  car: Car,
  taxi: CarTaxiFront,
};

export function getCardIcon({ type, transportMode }: CardData): IconGlyph {
  return type === 'transport' && transportMode
    ? TRANSPORT_MODE_ICONS[transportMode]
    : CARD_TYPE_ICONS[type];
}

export function getCardTone({ type, cancelled }: CardData): Tone {
  return cancelled ? 'neutral' : type;
}
