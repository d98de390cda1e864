import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'sign-in/index' };

export default function AuthLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in/index" />
    </Stack>
  );
}
