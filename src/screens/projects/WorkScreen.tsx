import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalsTile } from '@/components/approvals/ApprovalsTile';
import { BoardsTile } from '@/components/boards/BoardsTile';
import { CalendarTile } from '@/components/calendar/CalendarTile';
import { DocumentsTile } from '@/components/documents/DocumentsTile';
import { MailTile } from '@/components/mail/MailTile';
import { OpenTodosSection } from '@/components/projects/OpenTodosSection';
import { ProjectsTile } from '@/components/projects/ProjectsTile';
import { ReportsWorkCard } from '@/components/reports/ReportsWorkCard';
import { SearchButton } from '@/components/search/SearchButton';
import { TileGrid } from '@/components/TileGrid';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';

export function WorkScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <ScreenFrame header={<ScreenHeader variant="tab" title={t('tabs.Work')} actions={<SearchButton />} />}>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <ReportsWorkCard />
        <TileGrid>
          <ApprovalsTile />
          <ProjectsTile />
          <CalendarTile />
          <MailTile />
          <BoardsTile />
          <DocumentsTile />
        </TileGrid>
        <OpenTodosSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
