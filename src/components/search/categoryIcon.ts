import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Coffee from 'lucide-react-native/icons/coffee';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import Shield from 'lucide-react-native/icons/shield';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sofa from 'lucide-react-native/icons/sofa';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Toilet from 'lucide-react-native/icons/toilet';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Category, CategoryKey } from '@/types/venue';

const BY_KEY: Record<CategoryKey, LucideIcon> = {
  food: Utensils,
  reception: ConciergeBell,
  restrooms: Toilet,
  meeting_rooms: Presentation,
  common_areas: Sofa,
  practical_services: Store,
  security: Shield,
  custom: Tag,
};

/** What a category's `icon` may say: a category key, or one of these Lucide names. */
const BY_NAME = new Map(
  Object.entries({
    ...BY_KEY,
    accessibility: Accessibility,
    baby: Baby,
    banknote: Banknote,
    bike: Bike,
    'book-open': BookOpen,
    'briefcase-medical': BriefcaseMedical,
    coffee: Coffee,
    'concierge-bell': ConciergeBell,
    dumbbell: Dumbbell,
    'flask-conical': FlaskConical,
    'graduation-cap': GraduationCap,
    info: Info,
    presentation: Presentation,
    printer: Printer,
    shield: Shield,
    'shopping-bag': ShoppingBag,
    sofa: Sofa,
    store: Store,
    tag: Tag,
    ticket: Ticket,
    toilet: Toilet,
    users: Users,
    utensils: Utensils,
    wrench: Wrench,
  }),
);

export function categoryIcon(category: Category | undefined): LucideIcon {
  return category ? (BY_NAME.get(category.icon.toLowerCase()) ?? BY_KEY[category.key]) : DoorOpen;
}
