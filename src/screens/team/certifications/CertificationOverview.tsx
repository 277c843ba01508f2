import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../../components/buttons/InlineButton';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type {
  CertificationSchema,
  CertificationStatus,
} from '../../../redux/api/generated-api';
import { useActiveStaff } from '../useActiveStaff';
import { CertificationList } from './CertificationList';

const SECTION_STATUSES = ['expired', 'expiring', 'valid'] as const;

/** The whole team's certifications, most urgent first, and the staff who have none. */
export function CertificationOverview({
  certifications,
}: {
  certifications: CertificationSchema[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const uncertifiedStaff = useActiveStaff().filter(
    ({ id }) => !certifications.some(({ staffId }) => staffId === id),
  );

  function renderSection(status: CertificationStatus) {
    const sectionItems = certifications.filter(
      certification => certification.status === status,
    );
    return (
      sectionItems.length > 0 && (
        <Fragment key={status}>
          <SectionHeader title={t(`team.certifications.sections.${status}`)} />
          <CertificationList hasOwnerNames certifications={sectionItems} />
        </Fragment>
      )
    );
  }

  return (
    <>
      {SECTION_STATUSES.map(renderSection)}
      {uncertifiedStaff.length > 0 && (
        <>
          <SectionHeader title={t('team.certifications.sections.none')} />
          <ListGroup>
            {uncertifiedStaff.map(({ id, name, role }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} size={40} />}
                title={name}
                subtitle={t(`common.roles.${role}`)}
                action={
                  <InlineButton
                    label={t('common.add')}
                    accessibilityLabel={t('team.certifications.addFor', {
                      name,
                    })}
                    isDisabled={isReadOnly}
                    onPress={() =>
                      navigation.navigate('CertificationForm', { staffId: id })
                    }
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
