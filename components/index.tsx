import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {session} from '../services/app';
import {themedStyles} from '../stylesheets';
import {ChooseHandle} from './account/ChooseHandle';
import {useAccountLink} from './account/links';
import {NewPassword} from './account/PasswordReset';
import {SignedOut} from './account/SignedOut';
import {Welcome} from './account/Welcome';
import {Appearance} from './Appearance';
import {CommunityOverlays} from './CommunityOverlays';
import {ErrorState} from './generic';
import {OverlayHost} from './generic/OverlayHost';
import {SignedInNavigator} from './navigation/SignedInNavigator';
import {SignedIn} from './SignedIn';

function CurrentStage() {
  const state = useStore(session.state);
  const link = useAccountLink(state);
  if (state.status === 'starting') {
    return <View />;
  }
  if (state.status === 'failed') {
    return (
      <Welcome>
        <ErrorState error={state.error} onRetry={() => session.restore()} />
      </Welcome>
    );
  }
  if (link?.kind === 'reset-password' && session.address) {
    return <NewPassword token={link.token} />;
  }
  if (state.status === 'signedOut') {
    return <SignedOut key={link?.token} link={link} expired={state.expired} />;
  }
  if (state.status === 'needsProfile') {
    return <ChooseHandle />;
  }
  return (
    <SignedIn
      key={state.account.id}
      workspace={state.workspace}
      account={state.account}>
      <SignedInNavigator />
      <CommunityOverlays />
    </SignedIn>
  );
}

export function Root() {
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Appearance>
          <StatusBar barStyle="dark-content" />
          <CurrentStage />
          <OverlayHost />
        </Appearance>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.brand},
}));
