import { useCallback, useState, type ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { CategoriesSheet } from '../features/news/CategoriesSheet';
import { NewsFeed } from '../features/news/NewsFeed';
import { PermissionPrompt } from '../features/notifications/PermissionPrompt';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function NewsScreen(): ReactElement {
  const openScreen = useOpenScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const openArticle = useCallback(
    (articleId: number) => openScreen('Article', { articleId: String(articleId) }),
    [openScreen],
  );

  return (
    <Screen
      title="News"
      actions={<IconButton icon="options-outline" label="Categories" onPress={openSheet} />}
    >
      <NewsFeed
        banner={<PermissionPrompt />}
        onOpenArticle={openArticle}
        onOpenCategories={openSheet}
      />
      <CategoriesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
