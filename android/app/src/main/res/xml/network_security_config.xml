<network-security-config xmlns:tools="http://schemas.android.com/tools">
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <!-- Many Exchange servers use a company CA that the user installs. -->
      <certificates src="user" tools:ignore="AcceptsUserCertificates" />
    </trust-anchors>
  </base-config>
</network-security-config>
