import { changeSettings } from '@/data/business/settings';
import { LANGUAGE_OPTIONS, t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { Choices } from '@/ui/forms/choice';
import { useAction } from '@/ui/use-action';

export function LanguageChoice() {
  const write = useWrite();
  const choose = useAction((language: string) => write((tx) => changeSettings(tx, { language })));
  return (
    <Choices label={t('settings.language')} options={LANGUAGE_OPTIONS} value={t.tag()} onChange={choose} />
  );
}
