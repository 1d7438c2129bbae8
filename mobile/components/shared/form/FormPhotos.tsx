import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { PhotoGrid, type PhotoGridProps } from '@/components/shared/media/PhotoGrid';

import type { FieldBinding } from './FormText';

type FormPhotosProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Pick<PhotoGridProps, 'label' | 'hint' | 'maxCount' | 'keepsLocalFiles'>;

export function FormPhotos<Values extends FieldValues, Output>({
  control,
  name,
  ...gridProps
}: FormPhotosProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  // An error on one element arrives as a sparse array of errors.
  const [firstError] = [fieldState.error].flat().filter(Boolean);
  return <PhotoGrid {...gridProps} uris={value} onChange={onChange} error={firstError?.message} />;
}
