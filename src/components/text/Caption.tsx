import { AppText, type AppTextProps } from './AppText';

export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
