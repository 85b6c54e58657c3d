import type { ServerContext } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { queryUserLinks } from './linkStore';

export function deleteShareLinksData({ firestore }: ServerContext, userId: string): Promise<void> {
  return deleteQueryResults(queryUserLinks(firestore, userId));
}
