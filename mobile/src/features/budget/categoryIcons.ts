import type { ExpenseCategory } from '@stopfolio/core/records/budgetDeclarations';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconGlyph } from '../../components/Icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconGlyph> = {
  food: Utensils,
  groceries: ShoppingBasket,
  lodging: BedDouble,
  transport: TramFront,
  activities: Ticket,
  shopping: ShoppingBag,
  health: Pill,
  other: Wallet,
};
