import type { ApprovalStepView, ApprovalView } from '@/api/generated/types.gen';

export const MAX_STEP_COUNT = 20;

type ApprovalProgress = Pick<ApprovalView, 'state' | 'drafterId' | 'currentStep'> & {
  steps: Pick<ApprovalStepView, 'approverId' | 'state'>[];
};

type AllowedActions = { canDecide: boolean; canPass: boolean; canWithdraw: boolean; canCopy: boolean };

export function getAllowedActions(approval: ApprovalProgress, memberId: string): AllowedActions {
  const { state, drafterId, currentStep, steps } = approval;
  const isDrafter = drafterId === memberId;
  const isInProgress = state === 'inProgress';
  const ownStepState = steps.find(({ approverId }) => approverId === memberId)?.state;
  return {
    canDecide: isInProgress && ownStepState === 'pending',
    canPass: isInProgress && (ownStepState === 'pending' || ownStepState === 'waiting'),
    canWithdraw: isDrafter && isInProgress && currentStep === 1,
    canCopy: isDrafter && (state === 'rejected' || state === 'withdrawn'),
  };
}
