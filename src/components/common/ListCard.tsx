import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

interface ListCardProps {
  children: ReactNode;
}

/** A card without padding that draws a divider between its children. */
export default function ListCard({ children }: ListCardProps): JSX.Element {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
