import { useNavigation } from '@react-navigation/native';
import { SquareButton } from './SquareButton';

export function BackButton() {
    const navigation = useNavigation();
    return <SquareButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
}
