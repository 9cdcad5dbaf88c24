import { findContacts } from '@guidetally/domain/contacts';
import { Linking, StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { sizes, spacing } from '../design/tokens';
import { useAction } from '../hooks/useAction';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ContactLinksProps {
  texts: (string | undefined)[];
}

/** Offers each phone number and e-mail address in `texts` as a link. */
export function ContactLinks({ texts }: ContactLinksProps) {
  const { ink } = useColors().tones.info;
  const { runAction } = useAction('No app on this device can open that.');
  const contacts = findContacts(texts.join('\n'));
  if (contacts.length === 0) return null;
  return (
    <View style={styles.links}>
      {contacts.map(({ kind, text, url }) => (
        <Tappable
          key={url}
          role="link"
          aria-label={`${kind === 'phone' ? 'Call' : 'Write to'} ${text}`}
          onPress={() => runAction(() => Linking.openURL(url))}
          style={styles.link}
        >
          <AppIcon
            name={kind === 'phone' ? 'phone-outline' : 'email-outline'}
            size={18}
            color={ink}
          />
          <AppText variant="strong" color={ink}>
            {text}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
});
