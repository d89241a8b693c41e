import { helpCareArticles } from './helpCareArticles';
import { helpSetupArticles } from './helpSetupArticles';
import { helpUsageArticles } from './helpUsageArticles';

export const help = {
  title: 'Help',
  subtitle: 'Works with no internet',
  search: 'Search the guide',
  searchPlaceholder: 'Password, offline, alerts…',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Try fewer or different words.',
  showAll: 'Show all topics',
  related: 'Related',
  allTopics: 'All help topics',
  groups: {
    setup: 'Getting started',
    usage: 'Everyday use',
    care: 'Care and troubleshooting',
  },
  articles: { ...helpSetupArticles, ...helpUsageArticles, ...helpCareArticles },
} as const;
