import { useBridgeState } from '@10play/tentap-editor';
import Bold from 'lucide-react-native/icons/bold';
import Camera from 'lucide-react-native/icons/camera';
import Heading from 'lucide-react-native/icons/heading';
import ImageIcon from 'lucide-react-native/icons/image';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/Icon';
import { showErrorToast } from '@/stores/toast';

import { LinkBar } from './LinkBar';
import type { RichTextController } from './useRichTextEditor';

const HEADING_LEVEL = 3;

type ToolProps = { icon: IconComponent; label: string; onPress: () => void; isActive?: boolean; isAccented?: boolean };

function ToolButton({ icon, label, onPress, isActive, isAccented = false }: ToolProps): ReactNode {
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      onPress={() => onPress()}
      className="h-12 min-w-11 grow items-center justify-center active:opacity-60"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-[10px] ${isActive ? 'bg-blue-tint' : 'bg-surface'}`}
      >
        <Icon icon={icon} size={21} color={isActive || isAccented ? 'link' : 'foreground-secondary'} />
      </View>
    </Pressable>
  );
}

type AttachActions = { openCamera: () => void; openLibrary: () => void; openSheet: () => void };

type Props = { controller: RichTextController; attachActions?: AttachActions };

export function RichTextToolbar({ controller, attachActions }: Props): ReactNode {
  const { t } = useTranslation('editor');
  const { editor, isWriting, stopWriting } = controller;
  const state = useBridgeState(editor);
  const [isEditingLink, setIsEditingLink] = useState(false);

  if (isEditingLink) {
    return (
      <LinkBar
        initialUrl={state.activeLink}
        onApply={(url) => {
          editor.setLink(url);
          editor.focus(null);
          setIsEditingLink(false);
        }}
        onCancel={() => {
          editor.focus(null);
          setIsEditingLink(false);
        }}
      />
    );
  }

  function renderAttachButton(action: keyof AttachActions, icon: IconComponent): ReactNode {
    if (!attachActions) return null;
    // The attachments are under the body, and they show only once writing stops.
    const startAttaching = (): void => {
      stopWriting();
      attachActions[action]();
    };
    return <ToolButton isAccented icon={icon} label={t(`toolbar.${action}`)} onPress={startAttaching} />;
  }

  // The list button steps from bullets to numbers to no list.
  const isListActive = Boolean(state.isBulletListActive || state.isOrderedListActive);
  return (
    <View role="toolbar" aria-label={t('toolbar.label')} className="flex-row">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={`grow items-center ${isWriting ? '' : 'px-2'}`}
      >
        {renderAttachButton('openCamera', Camera)}
        {!isWriting && renderAttachButton('openLibrary', ImageIcon)}
        {renderAttachButton('openSheet', Paperclip)}
        {attachActions && !isWriting && <View className="mx-1.5 h-6 w-px bg-border" />}
        <ToolButton
          icon={Bold}
          label={t('toolbar.bold')}
          isActive={isWriting && Boolean(state.isBoldActive)}
          onPress={editor.toggleBold}
        />
        {isWriting && (
          <ToolButton
            icon={Italic}
            label={t('toolbar.italic')}
            isActive={Boolean(state.isItalicActive)}
            onPress={editor.toggleItalic}
          />
        )}
        <ToolButton
          icon={Heading}
          label={t('toolbar.heading')}
          isActive={isWriting && state.headingLevel !== undefined}
          onPress={() => editor.toggleHeading(HEADING_LEVEL)}
        />
        <ToolButton
          icon={state.isOrderedListActive ? ListOrdered : List}
          label={t(state.isOrderedListActive ? 'toolbar.numberedList' : 'toolbar.bulletedList')}
          isActive={isWriting && isListActive}
          onPress={isListActive ? editor.toggleOrderedList : editor.toggleBulletList}
        />
        <ToolButton
          icon={ListTodo}
          label={t('toolbar.checklist')}
          isActive={isWriting && Boolean(state.isTaskListActive)}
          onPress={editor.toggleTaskList}
        />
        <ToolButton
          icon={Link}
          label={t('toolbar.link')}
          isActive={isWriting && Boolean(state.isLinkActive)}
          onPress={() =>
            state.canSetLink || state.isLinkActive ? setIsEditingLink(true) : showErrorToast(t('link.hint'))
          }
        />
      </ScrollView>
      {isWriting && (
        <View>
          <ToolButton icon={KeyboardOff} label={t('toolbar.hideKeyboard')} onPress={stopWriting} />
        </View>
      )}
    </View>
  );
}
