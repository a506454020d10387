import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { FormErrorTarget } from '@/api/errors';
import { archiveBoard, type BoardView, createBoard, reorderBoards, restoreBoard, updateBoard } from '@/api/generated';
import { getBoardOptions, listBoardsOptions, listBoardsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { applyReadMarks } from '@/lib/boards/boardRules';
import type { BoardFormValues } from '@/lib/boards/schemas';
import { usePatchedList, usePatchedRecord } from '@/services/patchedQueries';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';

import { useLocallyReadPostIds } from './readMarks';

export function useBoards(): { query: UseQueryResult; boards: BoardView[] } {
  const query = usePatchedList('board', useQuery({ ...listBoardsOptions(), select: ({ items }) => items }));
  const readPostIds = useLocallyReadPostIds(query.dataUpdatedAt);
  const boards = useMemo(
    () => (query.data ?? []).map((board) => applyReadMarks(board, readPostIds)),
    [query.data, readPostIds],
  );
  return { query, boards };
}

/** Reads the board from the list, so that one that was never opened can be written on offline. */
export function useBoard(id: string): UseQueryResult<BoardView | undefined> {
  const listQuery = useQuery({ ...listBoardsOptions(), select: ({ items }) => items.find((board) => board.id === id) });
  const isUnlisted = listQuery.isSuccess && !listQuery.data;
  const detailQuery = useQuery({ ...getBoardOptions({ path: { id } }), enabled: isUnlisted });
  return usePatchedRecord('board', isUnlisted ? detailQuery : listQuery);
}

export function useSaveBoard(
  { id, isNew }: { id: string; isNew: boolean },
  form: FormErrorTarget<BoardFormValues>,
): Mutation<BoardFormValues> {
  return useOnlineMutation({
    mutationFn: ({ type, ...body }: BoardFormValues) =>
      isNew ? createBoard({ body: { ...body, id, type } }) : updateBoard({ path: { id }, body }),
    invalidates: ['boards'],
    form,
  });
}

export function useToggleBoardArchived(): Mutation<BoardView> {
  return useOnlineMutation({
    mutationFn: ({ id, isArchived }: BoardView) => (isArchived ? restoreBoard : archiveBoard)({ path: { id } }),
    invalidates: ['boards'],
  });
}

export function useReorderBoards(): Mutation<string[]> {
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (boardIds: string[]) => reorderBoards({ body: { boardIds } }),
    // The mutation stays pending until the list has the new order, which the next move starts from.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listBoardsQueryKey() }),
    invalidates: [],
  });
}
