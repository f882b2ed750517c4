import { findWebLinks } from '@stopfolio/core/foundation/text/findWebLinks';
import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { AppText } from '../AppText';
import { getKeyHandlerProps } from '../Touchable';

/** Body text whose web addresses can be pressed. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const openUrl = useOpenUrl();
  const links = useMemo(() => findWebLinks(text), [text]);
  return (
    <AppText selectable>
      {links.map(({ url, startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(links[index - 1]?.endIndex, startIndex)}
          <AppText
            role="link"
            color="accentText"
            style={styles.link}
            onPress={() => openUrl(url)}
            {...getKeyHandlerProps({ Enter: () => void openUrl(url) })}>
            {text.slice(startIndex, endIndex)}
          </AppText>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.endIndex)}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
