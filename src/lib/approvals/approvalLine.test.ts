import type { ApprovalState, ApprovalStepState } from '@/api/generated/types.gen';

import { getAllowedActions } from './approvalLine';

function buildApproval(state: ApprovalState, firstState: ApprovalStepState, secondState: ApprovalStepState) {
  const steps = [
    { approverId: 'first', state: firstState },
    { approverId: 'second', state: secondState },
  ];
  return { state, drafterId: 'drafter', currentStep: firstState === 'approved' ? 2 : 1, steps };
}

const APPROVALS = {
  atStep1: buildApproval('inProgress', 'pending', 'waiting'),
  atStep2: buildApproval('inProgress', 'approved', 'pending'),
  approved: buildApproval('approved', 'approved', 'approved'),
  rejected: buildApproval('rejected', 'rejected', 'waiting'),
  withdrawn: buildApproval('withdrawn', 'waiting', 'waiting'),
};

test.each<[keyof typeof APPROVALS, string, string[]]>([
  ['atStep1', 'drafter', ['canWithdraw']],
  ['atStep1', 'first', ['canDecide', 'canPass']],
  ['atStep1', 'second', ['canPass']],
  ['atStep2', 'drafter', []],
  ['atStep2', 'first', []],
  ['approved', 'drafter', []],
  ['rejected', 'drafter', ['canCopy']],
  ['rejected', 'second', []],
  ['withdrawn', 'drafter', ['canCopy']],
])('%s: member %s has the actions %j', (name, memberId, expectedActions) => {
  const actions = Object.entries(getAllowedActions(APPROVALS[name], memberId));

  expect(actions.flatMap(([action, isAllowed]) => (isAllowed ? action : []))).toEqual(expectedActions);
});
