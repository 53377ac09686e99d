import { Card, Words } from '../../components/atoms';
import { ListRow } from '../../components/molecules';
import { ListPage, ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useLoaded } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';

const loadLicences = async (): Promise<{ name: string; licence: string; text: string }[]> =>
  (await import('../../../assets/licences.json')).default;

/** The list, or with a name, that one's full text. */
export function Licences({ route }: ScreenProps<'Licences'>) {
  const go = useGo();
  const page = { title: useWording().settings.licences, onBack: go.back };
  const licences = useLoaded(loadLicences) ?? [];
  const opened = licences.find(({ name }) => name === route.params.name);

  if (opened) {
    return (
      <ScrollPage {...page}>
        <Card title={opened.name}>
          <Words testID="licence-text" kind="caption" selectable>
            {opened.text.replace(/(\S) *\n *(?=\S)/g, '$1 ')}
          </Words>
        </Card>
      </ScrollPage>
    );
  }
  return (
    <ListPage
      {...page}
      rows={licences}
      keyOf={({ name }) => name}
      renderRow={({ name, licence }, isFirst) => (
        <ListRow
          testID="licence"
          title={name}
          hint={licence}
          isFirst={isFirst}
          onPress={() => go.push('Licences', { name })}
        />
      )}
    />
  );
}
