import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { emailLink, phoneLink, webLink } from '@/features/contact/contactLinks';
import { formatPhone } from '@/features/contact/formatPhone';
import { useLinkOpener } from '@/hooks/useLinkOpener';
import { gap } from '@/theme/tokens';
import type { Profile } from '@/types/venue';

import { HoursSection } from './HoursSection';
import { ProfileSection } from './ProfileSection';

/** The sections that a profile has content for. */
export function ProfileDetails({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const opener = useLinkOpener();
  const { hours, facilities, phone, email } = profile;
  const links = profile.links.filter(({ url }) => webLink(url));

  const prose = (field: 'description' | 'accessibility' | 'instructions'): ReactElement | null =>
    profile[field] ? (
      <ProfileSection title={t(`content.profile.${field}`)}>
        <Txt selectable>{profile[field]}</Txt>
      </ProfileSection>
    ) : null;

  return (
    <>
      {hours?.length ? <HoursSection hours={hours} /> : null}
      {prose('description')}
      {facilities.length > 0 && (
        <ProfileSection title={t('content.profile.facilities')}>
          {facilities.map((facility, index) => (
            <View key={index} style={styles.facility}>
              <Glyph icon={Check} size="sm" colour="inkSoft" />
              <Txt style={styles.fill}>{facility}</Txt>
            </View>
          ))}
        </ProfileSection>
      )}
      {prose('accessibility')}
      {phone || email ? (
        <ProfileSection title={t('content.profile.contact')}>
          {phone ? (
            <DetailRow
              icon={Phone}
              label={formatPhone(phone)}
              spokenLabel={t('content.profile.call', { phone: formatPhone(phone) })}
              onPress={opener(phoneLink(phone))}
            />
          ) : null}
          {email ? (
            <DetailRow
              icon={Mail}
              label={email}
              spokenLabel={t('content.profile.email', { email })}
              onPress={opener(emailLink(email))}
            />
          ) : null}
        </ProfileSection>
      ) : null}
      {prose('instructions')}
      {links.length > 0 && (
        <ProfileSection title={t('content.profile.links')}>
          {links.map(({ label, url }, index) => (
            <DetailRow
              key={index}
              icon={ExternalLink}
              label={label || url}
              onPress={opener(webLink(url))}
            />
          ))}
        </ProfileSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facility: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, paddingVertical: 2 },
  fill: { flex: 1 },
});
