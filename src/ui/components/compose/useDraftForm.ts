import { useFocusEffect } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import type { StackParams } from '~common/navigation/routes';
import { composerClosed, draftEdited, draftSubmitted } from '~features/Feedback/composerSlice';
import { draftSchema, type DraftValues } from '~features/Feedback/feedbackSchemas';
import { selectComposer } from '~features/Feedback/feedbackSelectors';
import { selectMe, selectSpaceById } from '~features/Site/siteSelectors';
import type { RootState } from '~store/rootReducer';

type ComposeParams = StackParams['ComposeFeedback'];

function getInitialValues(state: RootState, params: ComposeParams): DraftValues {
  const { draft, isSending } = selectComposer(state);
  if (draft && isSending) return draft.values;
  const spaceIds = [params?.spaceId, draft?.values.spaceId, selectMe(state)?.homeSpaceId];
  return {
    spaceId: spaceIds.find(id => id && selectSpaceById(state, id)) ?? null,
    kind: params?.kind ?? draft?.values.kind ?? null,
    comment: draft?.values.comment ?? '',
  };
}

/** The compose form. It starts from the unfinished draft, and copies each edit to the store. */
export function useDraftForm(params: ComposeParams) {
  const dispatch = useDispatch();
  const store = useStore<RootState>();
  const [initialValues] = useState(() => getInitialValues(store.getState(), params));
  const form = useFormik({
    initialValues,
    validationSchema: draftSchema,
    validateOnMount: true,
    onSubmit: async () => void dispatch(draftSubmitted()),
  });

  // A closing screen unmounts after its animation, when the next one may already hold a draft.
  useFocusEffect(useCallback(() => () => void dispatch(composerClosed()), [dispatch]));
  useFocusEffect(
    useCallback(() => void dispatch(draftEdited(form.values)), [dispatch, form.values])
  );

  return form;
}
