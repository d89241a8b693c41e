import type { TFunction } from 'i18next';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Cpu from 'lucide-react-native/icons/cpu';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Plug from 'lucide-react-native/icons/plug';
import Router from 'lucide-react-native/icons/router';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';

import type { IconComponent } from '../../components/Icon';
import { matchesQuery } from '../../domain/textSearch';
import type { HelpArticleId } from '../../routes/params';

export const HELP_GROUPS = ['setup', 'usage', 'care'] as const;

interface CatalogEntry {
  group: (typeof HELP_GROUPS)[number];
  icon: IconComponent;
  relatedIds: HelpArticleId[];
}

/** In the order of the Help screen. */
export const HELP_CATALOG: Record<HelpArticleId, CatalogEntry> = {
  addStation: {
    group: 'setup',
    icon: CirclePlus,
    relatedIds: ['wifi', 'directConnect'],
  },
  wifi: { group: 'setup', icon: Router, relatedIds: ['addStation', 'offline'] },
  directConnect: {
    group: 'setup',
    icon: Wifi,
    relatedIds: ['firmware', 'addStation'],
  },
  signIn: {
    group: 'setup',
    icon: Mail,
    relatedIds: ['account', 'directConnect'],
  },
  dashboard: {
    group: 'usage',
    icon: Gauge,
    relatedIds: ['chargingProfile', 'offline'],
  },
  ports: {
    group: 'usage',
    icon: Plug,
    relatedIds: ['chargingProfile', 'offline'],
  },
  chargingProfile: {
    group: 'usage',
    icon: BatteryCharging,
    relatedIds: ['dashboard', 'ports'],
  },
  history: {
    group: 'usage',
    icon: ChartColumn,
    relatedIds: ['firmware', 'deviceInfo'],
  },
  alerts: { group: 'usage', icon: Bell, relatedIds: ['offline', 'account'] },
  offline: {
    group: 'care',
    icon: CloudOff,
    relatedIds: ['wifi', 'directConnect'],
  },
  firmware: {
    group: 'care',
    icon: Cpu,
    relatedIds: ['directConnect', 'history'],
  },
  deviceInfo: { group: 'care', icon: Info, relatedIds: ['wifi', 'history'] },
  account: { group: 'care', icon: UserRound, relatedIds: ['signIn', 'alerts'] },
};

export interface HelpArticle {
  title: string;
  summary: string;
  steps?: readonly string[];
  sections: readonly { heading: string; body: string }[];
}

export function getArticle(
  articleId: HelpArticleId,
  t: TFunction,
): HelpArticle {
  return t(`help.articles.${articleId}`, { returnObjects: true });
}

/** Searches the whole text of each article. An empty query matches all of them. */
export function searchArticles(query: string, t: TFunction): HelpArticleId[] {
  return (Object.keys(HELP_CATALOG) as HelpArticleId[]).filter(articleId => {
    const { title, summary, steps = [], sections } = getArticle(articleId, t);
    const paragraphs = sections.flatMap(({ heading, body }) => [heading, body]);
    return matchesQuery(
      [title, summary, ...steps, ...paragraphs].join(' '),
      query,
    );
  });
}
