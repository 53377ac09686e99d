import { parseISO } from 'date-fns/parseISO';
import { Card, Panel, Prose, Words } from '../../components/atoms';
import { FactRow, ListRow, PillSwitch } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress } from '../../hooks';
import { changeSettings, FONT_SCALES, LANGUAGE_CHOICES } from '../../modules/records';
import { Reset } from './components/Reset';

export function Settings() {
  const { bank, records } = useServices();
  const { common, settings: wording } = useWording();
  const go = useGo();
  const settings = useProgress(progress => progress.settings);
  return (
    <ScrollPage title={wording.title} onBack={go.back}>
      <Card title={wording.textSize}>
        <PillSwitch
          name={wording.textSize}
          options={FONT_SCALES.map(value => ({
            value,
            label: wording.sizes[value],
            testID: `text-size-${value}`,
          }))}
          selected={settings.fontScale}
          onSelect={fontScale => records.perform(changeSettings({ fontScale }))}
        />
        <Panel>
          <Prose text={wording.sample} kind="explanation" />
        </Panel>
      </Card>
      <Card title={wording.language}>
        <PillSwitch
          name={wording.language}
          options={LANGUAGE_CHOICES.map(value => ({
            value,
            label: wording.languages[value],
            testID: `language-${value}`,
          }))}
          selected={settings.language}
          onSelect={language => records.perform(changeSettings({ language }))}
        />
        <Words kind="caption" ink="muted">
          {wording.languageHint}
        </Words>
      </Card>
      <Card title={wording.about}>
        <FactRow testID="data-version" label={wording.dataVersion} value={bank.dataVersion} />
        {bank.lawDate !== undefined && (
          <FactRow label={wording.lawDate} value={common.date(parseISO(bank.lawDate))} />
        )}
        <Panel tone="info">
          <Words ink="secondary">{wording.privacy}</Words>
        </Panel>
        <Words kind="caption" ink="muted">
          {wording.unofficial}
        </Words>
      </Card>
      <Card flush>
        <ListRow
          testID="open-licences"
          icon="page"
          title={wording.licences}
          hint={wording.licencesHint}
          isFirst
          onPress={() => go.push('Licences', {})}
        />
      </Card>
      <Reset />
    </ScrollPage>
  );
}
