import type { NewsCategory } from '@fairlead/domain/news/article';
import type { IconName } from '../../components/Icon';

export const CATEGORY_DETAILS: Record<NewsCategory, { label: string; icon: IconName }> = {
  GENERAL: { label: 'General Information', icon: 'information-circle-outline' },
  LINER: { label: 'Liner Services', icon: 'boat-outline' },
  PORT_INLAND: { label: 'Port & Inland', icon: 'train-outline' },
  RATES: { label: 'Rates', icon: 'trending-up-outline' },
  SURCHARGES_RULES: { label: 'Surcharges And Rules', icon: 'pricetags-outline' },
  REGULATIONS: { label: 'Regulations & Restrictions', icon: 'shield-checkmark-outline' },
};
