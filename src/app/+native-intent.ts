export { resolveSystemPath as redirectSystemPath } from '@/hooks/sharing/systemPath';
