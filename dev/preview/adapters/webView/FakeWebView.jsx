import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFrameController } from './createFrameController';

/** An iframe with the props, events and ref of react-native-webview. */
export default function FakeWebView({ host, ref, ...props }) {
  const frameRef = useRef(null);
  const propsRef = useRef(props);
  const [controller] = useState(() =>
    createFrameController({
      host,
      getFrameWindow: () => frameRef.current?.contentWindow,
      getProps: () => propsRef.current,
    }),
  );
  const { uri } = props.source;

  useLayoutEffect(() => {
    propsRef.current = props;
  });
  useLayoutEffect(() => controller.connectFrame(), [controller]);
  useLayoutEffect(() => controller.loadSource(uri), [controller, uri]);
  useImperativeHandle(ref, () => controller.refMethods, [controller]);

  return (
    <View style={[styles.container, props.containerStyle]}>
      <View style={[styles.page, props.style]}>
        <iframe
          ref={frameRef}
          className="web-view"
          title="Web page"
          onLoad={controller.verifyLoad}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  page: { flex: 1, backgroundColor: 'white' },
});
