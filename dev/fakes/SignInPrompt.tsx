import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import { useSignInRequest } from './googleSignIn';

/** The dev server maps an unknown login name to the default seeded member. */
const defaultLogin = 'default';

function Option({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.option}>
      <Text style={styles.optionLabel}>{label}</Text>
    </Pressable>
  );
}

/** Takes the position of Google's account chooser. */
export function SignInPrompt() {
  const request = useSignInRequest((state) => state.request);
  const [text, setText] = useState('');
  if (!request) return null;
  const name = text.trim();

  return (
    <Modal transparent onRequestClose={() => request.resolve(null)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>Development sign-in</Text>
          <TextInput
            aria-label="Login name"
            placeholder="Login name, such as kari (optional)"
            placeholderTextColor="#5F6368"
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Option
            label={name ? `Seeded member “${name}”` : 'Default seeded member'}
            onPress={() => request.resolve(name || defaultLogin)}
          />
          <Option
            label={name ? `New account “${name}”` : 'New account'}
            onPress={() => request.resolve(`new:${name || Date.now()}`)}
          />
          <Option
            label="Fail the sign-in"
            onPress={() => request.reject(new Error('Simulated sign-in failure'))}
          />
          <Option label="Cancel" onPress={() => request.resolve(null)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingHorizontal: 24, paddingTop: 96, backgroundColor: '#00000080' },
  dialog: { borderRadius: 16, backgroundColor: '#FFFFFF', paddingTop: 20 },
  title: { marginHorizontal: 20, fontSize: 18, fontWeight: '600', color: '#202124' },
  input: {
    margin: 20,
    padding: 12,
    borderWidth: 1,
    borderColor: '#DADCE0',
    borderRadius: 8,
    fontSize: 16,
    color: '#202124',
  },
  option: { paddingHorizontal: 20, paddingVertical: 15, borderTopWidth: 1, borderColor: '#E8EAED' },
  optionLabel: { fontSize: 16, color: '#1967D2' },
});
