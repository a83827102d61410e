import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge';
import {Chips} from '../components/Chips';
import {Page} from '../components/Page';
import {RowCard} from '../components/RowCard';
import {Screen} from '../components/Screen';
import {DownloadsSetting} from '../components/settings/DownloadsSetting';
import {LanguageChips} from '../components/settings/LanguageControls';
import {SettingCard} from '../components/settings/SettingCard';
import {Stepper} from '../components/Stepper';
import {useSettings} from '../contexts/SettingsContext';
import {useChangeSettings} from '../hooks/useChangeSettings';
import {usePlace} from '../hooks/usePlace';
import {labelOf} from '../model/place';
import {HIJRI_OFFSET, TEXT_SCALE} from '../model/settings';
import {signed} from '../model/timetable';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Screen title={t('section.Settings')}>
      <Page>
        <RowCard
          leading={<Badge of="map-marker" />}
          title={t('settings.zone')}
          detail={labelOf(usePlace())}
          onPress={() => navigation.navigate('ZonePicker')}
        />
        <RowCard
          leading={<Badge of="bell" />}
          title={t('reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <SettingCard icon="translate" title={t('settings.language')}>
          <LanguageChips />
        </SettingCard>
        <SettingCard icon="clock-outline" title={t('settings.timeFormat')}>
          <Chips
            label={t('settings.timeFormat')}
            options={[
              {value: false, label: t('settings.hours12')},
              {value: true, label: t('settings.hours24')},
            ]}
            selected={settings.use24h}
            onSelect={use24h => change({use24h})}
          />
        </SettingCard>
        <SettingCard icon="format-size" title={t('settings.textSize')}>
          <Stepper
            label={t('settings.textSize')}
            range={TEXT_SCALE}
            value={settings.textScale}
            valueText={`${Math.round(settings.textScale * 100)}%`}
            onChange={textScale => change({textScale})}
          />
        </SettingCard>
        <SettingCard
          icon="moon-waning-crescent"
          title={t('settings.hijriOffset')}
          note={t('settings.hijriOffsetNote')}>
          <Stepper
            label={t('settings.hijriOffset')}
            range={HIJRI_OFFSET}
            value={settings.hijriOffset}
            valueText={
              settings.hijriOffset
                ? signed(settings.hijriOffset)
                : t('settings.officialDate')
            }
            onChange={hijriOffset => change({hijriOffset})}
          />
        </SettingCard>
        <DownloadsSetting />
        <RowCard
          leading={<Badge of="information" />}
          title={t('about.title')}
          detail={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </Page>
    </Screen>
  );
}
