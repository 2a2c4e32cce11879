export { CommunityLayout as default } from '@/shell/community-layout';
