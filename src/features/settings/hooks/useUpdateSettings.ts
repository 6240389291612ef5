import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/domain/updateSettings';
import { useCommit } from '@/features/startup/hooks/useCommit';

export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<boolean> {
  const commitChange = useCommit();
  return (patch) => commitChange((data) => updateSettings(data, patch));
}
