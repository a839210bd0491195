export { SignedInStack as default } from '@/features/session/SignedInStack';
