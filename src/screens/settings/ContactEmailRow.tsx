import { useState } from 'react';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { useGetAccountSettingsQuery } from '../../redux/api/generated-api';
import { ContactEmailSheet } from './ContactEmailSheet';

/** Shows the guardian's confirmed address in place of subtitle, and opens its sheet. */
export function ContactEmailRow({
  subtitle,
  ...rowProps
}: Pick<ListRowProps, 'leading' | 'title' | 'subtitle'>) {
  const { data: settings } = useGetAccountSettingsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        hasChevron
        subtitle={settings?.contactEmail ?? subtitle}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ContactEmailSheet
          initialEmail={
            settings?.contactEmail ?? settings?.suggestedEmail ?? ''
          }
          hasConfirmedEmail={Boolean(settings?.contactEmail)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
