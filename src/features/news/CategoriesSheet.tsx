import { NEWS_CATEGORIES } from '@fairlead/domain/news/article';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CATEGORY_DETAILS } from './newsCategories';
import { selectEnabledCategories } from './newsSlice';
import { updateSubscription } from './subscriptionThunks';

interface CategoriesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CategoriesSheet({ isOpen, onClose }: CategoriesSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const enabledCategories = useAppSelector(selectEnabledCategories);
  return (
    <Sheet title="Categories" isOpen={isOpen} onClose={onClose}>
      <Text color="muted">For your feed and your notifications.</Text>
      <Column gap="xs">
        {NEWS_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            {...CATEGORY_DETAILS[category]}
            value={enabledCategories.includes(category)}
            onChange={(enabled) => dispatch(updateSubscription(category, enabled))}
          />
        ))}
      </Column>
    </Sheet>
  );
}
