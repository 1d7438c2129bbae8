import { type BranchProfile, getBranchProfile } from '@rumfa/contract/businesses/profile';
import type { Branch } from '@rumfa/contract/businesses/schemas';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail, useBranchUpdate } from '@/lib/endpoints/businesses';

import { ProfileEditor, type ProfileEditorProps } from './ProfileEditor';

interface BranchProfileEditorProps<Values extends Partial<BranchProfile>> extends Pick<
  ProfileEditorProps<Values>,
  'title' | 'schema'
> {
  /** Defaults to the selected branch. */
  branchId?: string;
  selectValues(profile: BranchProfile): Values;
  renderFields(control: Control<Values>, branch: Branch): ReactNode;
}

export function BranchProfileEditor<Values extends Partial<BranchProfile>>({
  title,
  schema,
  branchId,
  selectValues,
  renderFields,
}: BranchProfileEditorProps<Values>): ReactNode {
  const workplace = useWorkplace();
  const branchQuery = useBranchDetail({ branchId: branchId ?? workplace.branchId });
  const branchUpdate = useBranchUpdate();
  const branch = branchQuery.data;

  if (!branch) {
    return <FallbackPage title={title} query={branchQuery} />;
  }
  return (
    <ProfileEditor
      key={branch.id}
      title={title}
      schema={schema}
      savedValues={selectValues(getBranchProfile(branch))}
      renderFields={(control) => renderFields(control, branch)}
      onSave={(body, onError) => branchUpdate.mutate({ branchId: branch.id, body }, onError)}
    />
  );
}
