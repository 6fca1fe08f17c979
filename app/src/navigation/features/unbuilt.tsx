import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';

export const unbuilt = <Params extends Record<string, unknown> | undefined = undefined>(title: string) =>
  function Unbuilt(_props: StaticScreenProps<Params>) {
    return <Screen header={<TabHeader title={title} />} />;
  };
