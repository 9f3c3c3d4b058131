import { useNavigation } from '@react-navigation/native';

import ListItem from './ListItem';

export default function NavigationItem({ routeName, params, ...listItemProps }) {
  const navigation = useNavigation();
  return <ListItem onPress={() => navigation.navigate(routeName, params)} {...listItemProps} />;
}
