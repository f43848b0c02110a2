import { EMPTY_PIECE_STATE } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { buildUnknownSubject } from '@/store/draft/draftSubjects';
import { openDraft } from '@/store/draft/draftThunks';

/** An unknown code may be a bundle label. The server gives each of its records a piece of its own. */
export function AnotherPieceButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('inspection');
  const dispatch = useAppDispatch();

  return (
    <Button
      label={t('anotherPiece')}
      icon="add"
      variant="outline"
      onPress={() => dispatch(openDraft(buildUnknownSubject(code, EMPTY_PIECE_STATE)))}
    />
  );
}
