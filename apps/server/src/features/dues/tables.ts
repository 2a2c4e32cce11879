import type { Period } from '@rollbook/contract/dues';
import type { CommunityRow, Json } from '#platform';

declare module '#platform' {
  interface Tables {
    plans: CommunityRow & { categoryId: string; period: Json<Period> };
  }
}
