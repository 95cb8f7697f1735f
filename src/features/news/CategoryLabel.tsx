import type { NewsCategory } from '@fairlead/domain/news/article';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { CATEGORY_DETAILS } from './newsCategories';

export function CategoryLabel({ category }: { category: NewsCategory }): ReactElement {
  const { label, icon } = CATEGORY_DETAILS[category];
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={14} color="accent" />
      <Text variant="caption" weight="semibold" color="accent" style={styles.shrinkable}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
