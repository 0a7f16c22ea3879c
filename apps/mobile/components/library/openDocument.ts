import { router } from 'expo-router';

export function openDocument(id: string): void {
  router.navigate(`/document/${id}`);
}
